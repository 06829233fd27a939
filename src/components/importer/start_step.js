import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {Button} from '../controls/button';
import {Card} from '../controls/card';
import {Row} from '../controls/row';
import {SectionHeader} from '../controls/section_header';
import {StepHeading} from '../controls/step_heading';
import {useStore} from '../hooks/use_store';
import {ScrollContent} from '../layout/scroll_content';
import {FailureBanner} from './failure_banner';
import {StepActions} from './step_actions';

const SOURCE_ICONS = {
  markdown: 'file-text',
  bear: 'archive',
  notion: 'table',
  obsidian: 'folder',
  others: 'files',
};

export const StartStep = observer(function StartStep() {
  const {t} = useTranslation();
  const {importer} = useStore();
  return (
    <>
      <ScrollContent>
        {importer.failure && <FailureBanner failure={importer.failure} />}
        <StepHeading
          icon="download"
          title={t('importer.start.heading')}
          message={t('importer.start.message')}
        />
        <SectionHeader title={t('importer.start.sourcesTitle')} />
        <Card>
          {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
            <Row
              key={source}
              icon={icon}
              title={t(`importer.sources.${source}.name`)}
              subtitle={t(`importer.sources.${source}.hint`)}
            />
          ))}
        </Card>
      </ScrollContent>
      <StepActions>
        <Button
          label={t('importer.start.chooseFiles')}
          isBusy={importer.isPicking}
          onPress={() => importer.chooseFiles()}
        />
      </StepActions>
    </>
  );
});
