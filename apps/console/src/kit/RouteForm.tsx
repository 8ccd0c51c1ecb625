import type { Route } from '@group-savings/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode, SyntheticEvent } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import { consoleRoutes, useWrite } from '../services/api';
import type { Input, Name, Output } from '../services/api';
import { toast } from '../services/toast';

import { Button } from './controls';
import { TextField } from './fields';

type Part<N extends Name, Key extends string> =
  Input<N> extends Record<Key, infer Value> ? Value : never;
type PartOfAny<N extends Name, Key extends string> = N extends Name ? Part<N, Key> : never;

export interface RouteFormProps<N extends Name> {
  route: N;
  params?: PartOfAny<N, 'params'>;
  /** Starting values. One that has no field is sent as it is. */
  initial?: Partial<PartOfAny<N, 'body'>>;
  submitLabel?: string;
  /** Says who else reads the reason. */
  reasonHint?: string;
  /** The toast on success. */
  done?: string;
  onDone?: (result: Output<N>) => unknown;
  children?: ReactNode;
}

/** A form for one route, checked by the shape that the server checks it by. */
export function RouteForm<N extends Name>({
  route,
  params,
  initial,
  submitLabel,
  reasonHint,
  done,
  onDone,
  children,
}: RouteFormProps<N>): ReactNode {
  const { t } = useTranslation();
  const { access, body }: Route = consoleRoutes[route];
  const shape = body as z.ZodObject<Record<string, z.ZodType>> | undefined;
  const form = useForm<FieldValues>({
    defaultValues: initial as FieldValues | undefined,
    resolver: shape && zodResolver(shape, undefined, { raw: true }),
  });
  const write = useWrite(route, { form, done: done ?? t('common.done'), onSuccess: onDone });
  const send = write.send as (input: object) => void;
  const needsReason = shape?.shape?.reason?.safeParse(undefined).success === false;

  function submit(event: SyntheticEvent): void {
    // A form in a dialog that was opened from another form must not submit that one too.
    event.stopPropagation();
    toast.hide();
    void form.handleSubmit(
      (values) => send({ params, body: values }),
      () => toast.error(t('refusals.bad_input'))
    )(event);
  }

  return (
    <FormProvider {...form}>
      <form className="stack" noValidate onSubmit={submit}>
        {children}
        {access === 'operator' && (
          <TextField
            name="reason"
            label={t('common.reason')}
            hint={reasonHint ?? t('common.reasonHint')}
            optional={!needsReason}
          />
        )}
        <div className="row end">
          <Button
            type="submit"
            variant="filled"
            label={submitLabel ?? t('common.save')}
            write={write}
          />
        </div>
      </form>
    </FormProvider>
  );
}
