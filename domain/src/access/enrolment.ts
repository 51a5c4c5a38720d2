import type { Handler } from '../changes/context';

export const recordEnrolment: Handler<'user.update'> = (context, { biometricEnrolled }) => {
  context.records.put('user', { ...context.records.need('user', context.user.id), biometricEnrolled });
};
