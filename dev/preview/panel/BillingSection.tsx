import CreditCard from 'lucide-react-native/icons/credit-card';
import type {BillingOutcome} from '../../billing.fake';
import {Button} from '../controls/Button';
import {Section} from '../controls/Section';
import {Select} from '../controls/Select';
import {useSimulator} from '../SimulatorContext';

const OUTCOME_LABELS: Record<BillingOutcome, string> = {
  succeed: 'Succeeds',
  delay: 'Succeeds after 5 s',
  cancel: 'Is cancelled',
  fail: 'Fails',
  forgeReceipt: 'Gives a forged receipt',
  unavailable: 'Is unavailable',
};

export function BillingSection() {
  const {billing} = useSimulator();
  return (
    <Section icon={CreditCard} title="Store">
      <Select
        label="A purchase"
        options={OUTCOME_LABELS}
        defaultValue={billing.getOutcome()}
        onChange={billing.setOutcome}
      />
      <div className="row">
        <Button
          label="Buy outside the app"
          onClick={() => void billing.emitPurchase()}
        />
      </div>
    </Section>
  );
}
