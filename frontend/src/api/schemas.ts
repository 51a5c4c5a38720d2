import * as schemas from '@millwright/domain/schemas';

export const { assetWorkResponse, errorResponse, healthResponse, historiesResponse, historyDetail } = schemas;
export const { loginResponse, parseChange, pushResponse, uploadResponse } = schemas;

/** The envelope shows that our server answered. Checking each record too would double a first pull's work. */
export const pullEnvelope = schemas.pullResponse.omit({ records: true }).loose();

export const nudgeEnvelope = schemas.nudge.extend({ page: pullEnvelope.optional() });
