export type Push = object;
export type PushDependencies = object;
