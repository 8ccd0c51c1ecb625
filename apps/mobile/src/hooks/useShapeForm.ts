import { zodResolver } from '@hookform/resolvers/zod';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import { useForm } from 'react-hook-form';
import type * as z from 'zod';

/** A form checked by the same shape as the server checks its request by. */
export function useShapeForm<Typed extends FieldValues, Parsed>(
  shape: z.ZodType<Parsed, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>
): UseFormReturn<Typed, unknown, Parsed> {
  return useForm<Typed, unknown, Parsed>({ resolver: zodResolver(shape), defaultValues });
}
