import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import type { Route, RouteInput, RouteOutput, RouteTable } from '../src';

import type { AnyInput, Calls, InputThen } from './calls';
import { ApiFailure } from './failure';
import { randomId } from './randomId';
import { useOnline } from './useOnline';

// A quick server can answer between the two halves of a double tap.
const DOUBLE_TAP_MS = 500;

/** What is needed of a react-hook-form form, whatever its fields. */
interface FormErrors {
  getValues: (name: never) => unknown;
  setError: (name: never, error: { message: string }) => void;
}

export interface WriteOptions<R extends Route, ReadName> {
  onSuccess?: (result: RouteOutput<R>, input: RouteInput<R>) => unknown;
  /** Return true when the screen shows the failure itself, in place of a toast. */
  onError?: (error: ApiFailure, input: RouteInput<R>) => unknown;
  /** The text of a toast on success. */
  done?: string;
  /** Shows the server's hints beside this form's fields. */
  form?: FormErrors;
  /** The reads that it can change. All of them, unless stated. */
  refreshes?: readonly ReadName[];
}

export interface WriteState {
  pending: boolean;
  /** Under way, or offline. */
  disabled: boolean;
}

export interface Write<R extends Route> extends WriteState {
  send: (...input: InputThen<R>) => void;
  data: RouteOutput<R> | undefined;
  error: ApiFailure | null;
  reset: () => void;
}

interface Attempt<R extends Route> {
  input: RouteInput<R>;
  idempotencyKey: string;
  sentAt: number;
  outcome: 'pending' | 'done' | 'failed';
}

function showBesideFields(form: FormErrors, error: ApiFailure): boolean {
  const known = Object.entries(error.fieldCodes).filter(
    ([field]) => form.getValues(field as never) !== undefined
  );
  known.forEach(([field, message]) => form.setError(field as never, { message }));
  return known.length > 0;
}

export type UseWrite<Table extends RouteTable> = <Name extends keyof Table>(
  name: Name,
  options?: WriteOptions<Table[Name], keyof Table>
) => Write<Table[Name]>;

interface WriteSetup<Table extends RouteTable> {
  callRoute: Calls<Table>['callRoute'];
  refreshReads: (names?: readonly (keyof Table)[]) => Promise<void>;
  failureText: (error: unknown) => string;
  toast: {
    success: (text: string) => void;
    error: (text: string, retry?: () => void) => void;
    withdrawRetry: () => void;
  };
}

export function createUseWrite<Table extends RouteTable>({
  callRoute,
  refreshReads,
  failureText,
  toast,
}: WriteSetup<Table>): UseWrite<Table> {
  return function useWrite<Name extends keyof Table>(
    name: Name,
    options: WriteOptions<Table[Name], keyof Table> = {}
  ): Write<Table[Name]> {
    type R = Table[Name];
    const online = useOnline();
    const latest = useRef<Attempt<R>>(undefined);

    const mutation = useMutation<RouteOutput<R>, ApiFailure, Attempt<R>>({
      mutationFn: ({ input, idempotencyKey }) =>
        callRoute(name, input as AnyInput, { idempotencyKey }),
      onSuccess: async (result, { input }) => {
        await options.onSuccess?.(result, input);
        if (options.done) toast.success(options.done);
      },
      onError: (error, attempt) => {
        if (error instanceof ApiFailure) {
          if (options.onError?.(error, attempt.input) === true) return;
          if (options.form && showBesideFields(options.form, error)) return;
        }
        toast.error(failureText(error), error.temporary ? () => start(attempt) : undefined);
      },
      // A refusal often means that the screen was out of date, so it refreshes too.
      onSettled: async (_result, error, attempt) => {
        const refreshed = refreshReads(options.refreshes);
        attempt.outcome = error ? 'failed' : 'done';
        if (!error) await refreshed;
      },
    });

    function start({ input, idempotencyKey }: Pick<Attempt<R>, 'input' | 'idempotencyKey'>): void {
      if (latest.current?.outcome === 'failed') toast.withdrawRetry();
      latest.current = { input, idempotencyKey, sentAt: Date.now(), outcome: 'pending' };
      mutation.mutate(latest.current);
    }

    function send(...[given]: InputThen<R>): void {
      const input = (given ?? {}) as RouteInput<R>;
      const last = latest.current;
      const repeated = last && JSON.stringify(last.input) === JSON.stringify(input);
      // The failed try may have gone through, so its repeat carries the same key.
      if (repeated && last.outcome === 'failed') return start(last);
      if (repeated && (last.outcome === 'pending' || Date.now() - last.sentAt < DOUBLE_TAP_MS))
        return;
      start({ input, idempotencyKey: randomId() });
    }

    const { isPending: pending, data, error, reset } = mutation;
    return { send, pending, disabled: pending || !online, data, error, reset };
  };
}
