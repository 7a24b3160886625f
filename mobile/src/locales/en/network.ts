export const network = {
  timeout: 'The server is taking too long. Try again',
  unreachable: 'The server cannot be reached. Check your connection',
};
