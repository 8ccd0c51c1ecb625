import { hints, refusals } from '@group-savings/core';
import type { Language, Wording } from '@group-savings/core';

import { audit } from './audit';
import { common } from './common';
import { frame } from './frame';
import { members } from './members';
import { money } from './money';
import { points } from './points';
import { sandbox } from './sandbox';
import { shop } from './shop';
import { social } from './social';
import { stages } from './stages';
import { today } from './today';

const wording = {
  audit,
  common,
  frame,
  hints,
  members,
  money,
  points,
  refusals,
  sandbox,
  shop,
  social,
  stages,
  today,
};

type InOneLanguage<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends Wording ? string : InOneLanguage<Tree[Key]>;
};
export type ConsoleText = InOneLanguage<typeof wording>;

function pick(tree: object, language: Language): unknown {
  const text: unknown = (tree as Wording)[language];
  if (typeof text === 'string') return text;
  return Object.fromEntries(
    Object.entries(tree).map(([key, branch]) => [key, pick(branch, language)])
  );
}

/** The wording files keep both languages side by side; i18next takes one at a time. */
export function textIn(language: Language): ConsoleText {
  return pick(wording, language) as ConsoleText;
}
