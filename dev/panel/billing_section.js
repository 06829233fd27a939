import {useState} from 'react';
import {useServices} from '../../src/components/hooks/use_services';
import {STORE_BEHAVIORS, STORE_EVENTS} from '../billing_scenarios';
import {PanelButton} from './panel_button';
import {PanelSection} from './panel_section';

// The section unmounts with the panel, and the fake keeps its behavior.
let lastBehaviorLabel = 'Working';

export function BillingSection() {
  const {billing} = useServices();
  const [behaviorLabel, setBehaviorLabel] = useState(lastBehaviorLabel);

  function selectBehavior(label) {
    STORE_BEHAVIORS[label](billing);
    lastBehaviorLabel = label;
    setBehaviorLabel(label);
  }

  return (
    <>
      <PanelSection title="Subscription">
        {Object.entries(STORE_EVENTS).map(([label, applyEvent]) => (
          <PanelButton
            key={label}
            label={label}
            onPress={() => applyEvent(billing)}
          />
        ))}
      </PanelSection>
      <PanelSection title="Store">
        {Object.keys(STORE_BEHAVIORS).map(label => (
          <PanelButton
            key={label}
            label={label}
            isSelected={label === behaviorLabel}
            onPress={() => selectBehavior(label)}
          />
        ))}
      </PanelSection>
    </>
  );
}
