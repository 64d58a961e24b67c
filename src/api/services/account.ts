import { sendRequest } from '../client';
import type { Schemas } from '../types';

export type Account = Schemas['Account'];
export type Unit = Schemas['Unit'];

export const sendSignInCode = (body: Schemas['SendCodeRequest']) => sendRequest('POST /auth/code', { body });

export const verifySignInCode = (body: Schemas['VerifyCodeRequest']) => sendRequest('POST /auth/verify', { body });

export const revokeSession = () => sendRequest('POST /auth/sign-out');

export const revokeOtherSessions = () => sendRequest('POST /auth/sign-out-others');

export const fetchAccount = () => sendRequest('GET /me');

export const updateAccount = (body: Schemas['PatchedUpdateAccountRequest']) => sendRequest('PATCH /me', { body });

export const deleteAccount = () => sendRequest('DELETE /me');
