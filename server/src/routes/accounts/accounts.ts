import type {FastifyInstance} from 'fastify';
import * as api from '@vairolar/core/api/accounts/accounts';
import {savePreferences, saveProfile} from '../../flows/accounts/save-profile';
import {requestSignInCode, signIn} from '../../flows/accounts/sign-in';
import {signOutEverywhere, signOutHere} from '../../flows/accounts/sign-out';
import {readMe} from '../../views/accounts/people';
import {serve} from '../http/serve';

export const accountRoutes = async (app: FastifyInstance) => {
  serve(app, api.requestCode, ({ctx, body, language}) =>
    requestSignInCode(ctx, body.email, language),
  );

  serve(app, api.verifyCode, async ({ctx, body, language}) => {
    const {token, user} = await signIn(ctx, body.email, body.code, language);
    return {token, firstTime: !user.displayName, user: await readMe(ctx, user)};
  });

  serve(app, api.signOut, ({ctx, viewer, body}) =>
    (body.everywhere ? signOutEverywhere : signOutHere)(ctx, viewer),
  );

  serve(app, api.getMe, ({ctx, viewer}) => readMe(ctx, viewer));

  serve(app, api.saveProfile, async ({ctx, viewer, body}) =>
    readMe(ctx, await saveProfile(ctx, viewer.id, body)),
  );

  serve(app, api.savePreferences, async ({ctx, viewer, body}) =>
    readMe(ctx, await savePreferences(ctx, viewer.id, body)),
  );
};
