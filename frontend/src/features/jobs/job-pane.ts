// The work list imports this on demand. Code that two lazy screens share goes into one common chunk, and
// importing such a module directly fetches nothing. This file gets a chunk of its own, which brings that one.
export { JobScreen } from './job-screen';
