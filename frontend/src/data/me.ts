import type { RecordReader, Site, User } from '@millwright/domain';

export interface Me {
  user: User;
  site: Site;
}

export function meIn(records: RecordReader, userId: string): Me | undefined {
  const user = records.get('user', userId);
  const site = user && records.get('site', user.siteId);
  return site && { user, site };
}
