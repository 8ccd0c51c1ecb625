/** Korea's cap on the yearly interest of a loan. */
export const LOAN_RATE_CAP = 0.2;

const BISECTIONS = 40;

export interface TrueRates {
  /** What the first position pays in a year, as a fraction. */
  firstPays: number;
  /** What the last position earns. Below zero when the fee exceeds its gain. */
  lastEarns: number;
  overCap: boolean;
}

/** The monthly internal rate of return × 12, of monthly flows whose sign changes once. */
function yearlyRate(flows: readonly number[]): number {
  const signAt = (rate: number): number =>
    Math.sign(flows.reduce((grown, flow) => grown * (1 + rate) + flow, 0));
  let [low, high] = [-0.5, 0.5];
  const signBelow = signAt(low);
  for (let step = 0; step < BISECTIONS; step += 1) {
    const middle = (low + high) / 2;
    if (signAt(middle) === signBelow) low = middle;
    else high = middle;
  }
  return low * 12;
}

/** With the fee. Positions in between both lend and borrow, so they have no stable rate. */
export function trueRates(
  { payout, fee }: { payout: number; fee: number },
  table: readonly { monthlyDeposit: number }[]
): TrueRates {
  function rateAt(place: number): number {
    const deposit = table[place]?.monthlyDeposit ?? 0;
    return yearlyRate(
      table.map((_, month) => (month === place ? payout : 0) - deposit - (month === 0 ? fee : 0))
    );
  }
  const firstPays = rateAt(0);
  return { firstPays, lastEarns: rateAt(table.length - 1), overCap: firstPays > LOAN_RATE_CAP };
}

/** A rate that was set: `6%`, `4.5%`, `0.05%`. */
export function rateText(rate: number): string {
  return `${Number((rate * 100).toFixed(2))}%`;
}

/** A rate that was worked out, without its sign: `8.7%`. */
export function trueRateText(rate: number): string {
  return `${Math.abs(rate * 100).toFixed(1)}%`;
}
