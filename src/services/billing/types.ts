export type Billing = object;
export type BillingDependencies = object;
