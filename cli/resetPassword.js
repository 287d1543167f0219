import { randomBytes } from 'node:crypto';
import { findUser, setPassword } from '../server/auth/users.js';
import { withDatabase } from './withDatabase.js';

export const resetPasswordCommand = program =>
  program
    .command('reset-password <email>')
    .description('give an account a new password, and sign out its devices')
    .action(email =>
      withDatabase(async db => {
        const user = await findUser(db, { email: email.trim().toLowerCase() });
        if (!user) {
          throw new Error(`No account has the address ${email}.`);
        }
        // Made here, so that it is in no shell history or process list.
        const password = randomBytes(8)
          .toString('hex')
          .match(/.{4}/g)
          .join('-');
        await setPassword(db, user.id, password);
        console.log(`The new password for ${user.email} is ${password}`);
      }),
    );
