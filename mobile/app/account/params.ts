export type AccountParams = {
  Inbox: undefined;
};
