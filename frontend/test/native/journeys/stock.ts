import { open, press, sees, serverHolds, serverHoldsOne, showBarcode, signIn, type } from '../support/phone';

describe('stock', () => {
  test('a storeperson scans a part and issues it to a job', async () => {
    await signIn('stan');
    open('/parts');
    await sees(/Compressor oil/);
    await press('Scan a part');
    await showBarcode('036000291452');
    await press('Issue, receive or return');
    await type(/^Quantity/, '2');
    await press(/^Job/);
    await press(/WO-1042/);
    await press('Sign and save');
    await sees('Issued 2 each: Mechanical seal 35 mm');
    await serverHolds('partLine', [{ action: 'issue', qty: '2', userId: 'stan' }]);
    await serverHoldsOne('stockLevel', { partId: 'seal', onHand: '1' });
  });
});
