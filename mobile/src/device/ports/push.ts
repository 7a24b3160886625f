export type Notifier = object;
export type PushChannel = object;
