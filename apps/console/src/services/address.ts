import { create } from 'zustand';

function readAddress(): { page: string; params: URLSearchParams } {
  const [page = '', search] = location.hash.slice('#/'.length).split('?');
  return { page, params: new URLSearchParams(search) };
}

/** The part after the hash, `#/money?tab=arrears`. */
export const useAddress = create(readAddress);

addEventListener('hashchange', () => useAddress.setState(readAddress()));

/** State that lives in the address, so that it can be linked to and survives a reload. */
export function useAddressParam(name: string): [string | undefined, (value?: string) => void] {
  function change(value?: string): void {
    const { page, params } = readAddress();
    if (value) params.set(name, value);
    else params.delete(name);
    location.hash = `/${page}?${params}`;
  }
  return [useAddress(({ params }) => params.get(name) ?? undefined), change];
}

/** One of a few choices, kept in the address. The first is the default. */
export function useChoice<const Choice extends string>(
  name: string,
  choices: readonly [Choice, ...Choice[]]
): [Choice, (choice: Choice) => void] {
  const [value, change] = useAddressParam(name);
  return [choices.find((choice) => choice === value) ?? choices[0], change];
}
