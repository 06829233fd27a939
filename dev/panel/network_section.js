import {useEffect, useState} from 'react';
import {useServices} from '../../src/components/hooks/use_services';
import {PanelButton} from './panel_button';
import {PanelSection} from './panel_section';

export function NetworkSection() {
  const {connectivity} = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    connectivity.isOnline().then(setIsOnline);
    return connectivity.subscribe(setIsOnline);
  }, [connectivity]);
  return (
    <PanelSection title="Network">
      <PanelButton
        label="Online"
        isSelected={isOnline}
        onPress={() => connectivity.setOnline(true)}
      />
      <PanelButton
        label="Offline"
        isSelected={!isOnline}
        onPress={() => connectivity.setOnline(false)}
      />
    </PanelSection>
  );
}
