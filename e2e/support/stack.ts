import { TEST_LOGINS } from '../../dev/testLogins';

export interface Stack {
  previewUrl: string;
  apiUrl: string;
  socketUrl: string;
  dataDirectory: string;
  /** A session of each sample account, by e-mail address. */
  tokens: Record<string, string>;
}

export type Login = keyof typeof TEST_LOGINS;

export function getStack(): Stack {
  return JSON.parse(process.env.GEERAN_STACK!);
}

export function getSampleToken(login: Login): string {
  return getStack().tokens[TEST_LOGINS[login].email]!;
}
