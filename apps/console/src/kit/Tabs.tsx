import type { ReactNode } from 'react';

import { useChoice } from '../services/address';

interface TabsProps<Tab extends string> {
  panels: Record<Tab, ReactNode>;
  labelOf: (tab: NoInfer<Tab>) => string;
}

/** Shows one panel, and keeps which in the address. */
export function Tabs<Tab extends string>({ panels, labelOf }: TabsProps<Tab>): ReactNode {
  const tabs = Object.keys(panels) as [Tab, ...Tab[]];
  const [current, choose] = useChoice('tab', tabs);
  return (
    <>
      <div className="tabs">
        {tabs.map((tab) => (
          <button
            key={tab}
            type="button"
            aria-pressed={tab === current}
            onClick={() => choose(tab)}>
            {labelOf(tab)}
          </button>
        ))}
      </div>
      {panels[current]}
    </>
  );
}
