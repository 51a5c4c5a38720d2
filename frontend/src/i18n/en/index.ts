import { assets } from './assets';
import { attachments } from './attachments';
import { common } from './common';
import { completion } from './completion';
import { device } from './device';
import { directHistory } from './directHistory';
import { histories } from './histories';
import { home } from './home';
import { inspections } from './inspections';
import { jobs } from './jobs';
import { meters } from './meters';
import { planning } from './planning';
import { refusals } from './refusals';
import { requests } from './requests';
import { scanner } from './scanner';
import { shell } from './shell';
import { signIn } from './signIn';
import { signing } from './signing';
import { stock } from './stock';
import { sync } from './sync';
import { work } from './work';

export const en = {
  assets,
  attachments,
  common,
  completion,
  device,
  directHistory,
  histories,
  home,
  inspections,
  jobs,
  meters,
  planning,
  refusals,
  requests,
  scanner,
  shell,
  signIn,
  signing,
  stock,
  sync,
  work,
} as const;
