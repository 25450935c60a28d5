import { accountApi } from '@saleta/core/contracts/account';
import { wholeList } from '@saleta/core/contracts/fields';
import type { Context } from '../context';
import { readUpload } from '../middleware/upload';
import { checkDeletion, deleteAccount } from '../services/accounts/deletion';
import { requestEmailChange, resendCode, verifyEmail } from '../services/accounts/email';
import { exportData } from '../services/accounts/export';
import { changePassword } from '../services/accounts/passwords';
import { getProfile, setProfilePhoto, updateProfile } from '../services/accounts/profile';
import { endSession, listSessions } from '../services/accounts/sessions';
import { registerDevice } from '../services/notifications/devices';
import type { Serve } from './serve';

export function accountRoutes(serve: Serve, context: Context): void {
  serve(accountApi.get, ({ caller }) => getProfile(context, caller.id));
  serve(accountApi.update, ({ caller, body }) => updateProfile(context, caller.id, body));
  serve(accountApi.setPhoto, async ({ caller, request }) =>
    setProfilePhoto(context, caller.id, await readUpload(request)),
  );
  serve(accountApi.removePhoto, ({ caller }) => setProfilePhoto(context, caller.id, null));
  serve(accountApi.resendCode, ({ caller }) => resendCode(context, caller.id));
  serve(accountApi.changeEmail, ({ caller, body }) => requestEmailChange(context, caller.id, body));
  serve(accountApi.verifyEmail, ({ caller, body }) => verifyEmail(context, caller.id, body.code));
  serve(accountApi.changePassword, ({ caller, body }) => changePassword(context, caller, body));
  serve(accountApi.sessions, ({ caller }) => listSessions(context, caller).then(wholeList));
  serve(accountApi.endSession, ({ caller, params }) => endSession(context, caller.id, params.id));
  serve(accountApi.registerDevice, ({ caller, body }) => registerDevice(context, caller, body));
  serve(accountApi.exportData, async ({ caller }) => ({
    name: 'saleta-data.json',
    content: await exportData(context, caller),
  }));
  serve(accountApi.deletionCheck, ({ caller }) =>
    checkDeletion(context.db, caller.id, context.clock.now()),
  );
  serve(accountApi.remove, ({ caller, body }) => deleteAccount(context, caller.id, body.password));
}
