import type pg from 'pg';
import {
  requestCode,
  saveProfile,
  verifyCode,
  type ProfileForm,
} from '@vairolar/core/api/accounts/accounts';
import type {Endpoint, ReplyOf, RequestOf} from '@vairolar/core/endpoint';
import type {Letter} from '../../../server/src/ports/mail';
import type {Settings} from '../../../server/src/settings';
import {codeIn} from '../mail-catcher';
import {buildStandInServer} from '../stand-in-server';

type Parts = {params?: Record<string, string>; body?: object};

/** A server of its own whose clock starts in the past, so that the demo has a history. */
export const openStage = (settings: Settings, store: pg.Pool, start: Date) => {
  let now = start;
  const codes = new Map<string, string | undefined>();
  const send = async (letter: Letter) => {
    codes.set(letter.to, codeIn(letter));
    return 'sent' as const;
  };
  const server = buildStandInServer(
    {settings, clock: {now: () => now}, mail: {send}},
    store,
  );
  server.provider.behaviour.charges = 'silent';

  const caller =
    (token = '') =>
    async <E extends Endpoint>(
      {method, path}: E,
      request: RequestOf<E>,
    ): Promise<ReplyOf<E>> => {
      const {params = {}, body} = request as Parts;
      const url = path.replace(/:(\w+)/g, (_, name) => params[name] ?? '');
      const reply = await server.app.inject({
        method,
        url,
        body,
        headers: {authorization: `Bearer ${token}`},
      });
      if (reply.statusCode >= 400) {
        throw new Error(`Demo data: ${method} ${path} answered ${reply.body}`);
      }
      return JSON.parse(reply.body || 'null');
    };

  const signUp = async (email: string, profile: ProfileForm) => {
    await caller()(requestCode, {body: {email}});
    const {token} = await caller()(verifyCode, {
      body: {email, code: codes.get(email) ?? ''},
    });
    const call = caller(token);
    const {id} = await call(saveProfile, {body: profile});
    return {id, call};
  };

  const goTo = (instant: Date) => {
    now = instant;
    return server.scheduler.runDue();
  };

  return {...server, signUp, goTo};
};

export type Stage = ReturnType<typeof openStage>;
export type Actor = Awaited<ReturnType<Stage['signUp']>>;
