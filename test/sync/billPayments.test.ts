import { buildPayment } from '@/domain/bills/payment';
import { buildWrite } from '@/domain/records/writes';
import { selectDueBills } from '@/store/billSelectors';
import { buildBill, buildProperty, TODAY } from '@test/support/builders';
import { MemoryServer } from '@test/support/memoryServer';
import { TestPhone } from '@test/support/testPhone';

it('stores one expense when two offline phones mark one bill paid', async () => {
  const property = buildProperty();
  const server = new MemoryServer({
    properties: [property],
    recurringBills: [buildBill(property)],
  });
  const phones = [await new TestPhone(server).launch(), await new TestPhone(server).launch()];

  for (const phone of phones) {
    phone.setOnline(false);
    const [dueBill] = selectDueBills(phone.getState(), TODAY);
    await phone.account.sync.saveWrites([
      buildWrite('create', 'transactions', buildPayment(dueBill, TODAY)),
    ]);
  }
  for (const phone of phones) {
    phone.setOnline(true);
    await phone.syncRecords();
  }

  expect(server.listRecords('transactions')).toHaveLength(1);
  expect(phones[1].getState().records.rejected).toEqual([]);
});
