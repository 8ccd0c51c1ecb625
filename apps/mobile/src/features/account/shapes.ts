import type { Contact } from '@group-savings/core';
import { contactInput, identityInput, routes } from '@group-savings/core';
import * as z from 'zod';

/** One box takes a phone number or an e-mail address, where the contract has a field for each. */
const contact = z.string().transform((typed, context): Contact => {
  const kind = /[@a-z]/i.test(typed) ? 'email' : 'phone';
  const { data } = contactInput.safeParse({ [kind]: typed });
  if (!data) context.addIssue(typed.trim() ? kind : 'contact');
  return data ?? z.NEVER;
});

const { password, nickname, acceptTerms } = routes.signUp.body.shape;

export const signUpForm = z.object({ contact, password, nickname, acceptTerms });
export const signInForm = z.object({ contact, password: routes.signIn.body.shape.password });
export const resetProofForm = identityInput.extend({ contact });
export const resetCodeForm = routes.finishPasswordReset.body.omit({ resetId: true });

export const BLANK_IDENTITY = { name: '', birthDate: '', bankAccount: { bank: '', number: '' } };
