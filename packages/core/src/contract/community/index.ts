import type { HintTable, RefusalTable } from '../wording';

import { pictureHints, pictureRefusals } from './pictures';
import { MAX_POST_PICTURES } from './shapes';

export * from './pictures';
export * from './routes';
export * from './shapes';

export const communityRefusals = {
  ...pictureRefusals,
  own_post: {
    status: 409,
    en: 'You cannot report your own post. You can delete it.',
    ko: '내 글은 신고할 수 없어요. 대신 삭제할 수 있어요.',
  },
} satisfies RefusalTable;

export const communityHints = {
  ...pictureHints,
  too_many_pictures: {
    en: `A post can hold up to ${MAX_POST_PICTURES} pictures.`,
    ko: `사진은 글 하나에 ${MAX_POST_PICTURES}장까지 넣을 수 있어요.`,
  },
  nested_too_deeply: {
    en: 'There are too many lists or formats inside one another.',
    ko: '목록이나 서식이 너무 여러 겹이에요.',
  },
  too_many_formats: {
    en: 'There are too many paragraphs and formats for one post.',
    ko: '글 하나에 넣기에는 문단과 서식이 너무 많아요.',
  },
  link: {
    en: 'Enter a web address, such as example.com.',
    ko: 'example.com처럼 웹 주소를 입력해 주세요.',
  },
} satisfies HintTable;
