import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { Section } from '../../components/Section';
import { formatByteSizeRoundedUp } from '../../i18n/formatByteSizeRoundedUp';
import { getStepStatus, StepRow } from './StepRow';

const STEP_STATES = ['running', 'verifying', 'done'];
const MAX_LISTED_NAME_COUNT = 3;

/** The steps of one file until its `job` is done. */
export function ExportSteps({ job }) {
  const { t } = useTranslation();
  const reachedState = job.isActive ? job.state : job.previousState;
  const currentIndex = Math.max(STEP_STATES.indexOf(reachedState), 0);
  return (
    <Section title={t('backup.export.stepsSection')}>
      <CardList>
        {STEP_STATES.map((state, index) => (
          <StepRow
            key={state}
            index={index}
            status={getStepStatus(index, currentIndex, job.state)}
            title={t(`backup.export.steps.${state}`)}
            subtitle={t(`backup.export.steps.${state}Hint`)}
          />
        ))}
      </CardList>
    </Section>
  );
}

function describeBundles(t, bundles) {
  const allNames = bundles.map(bundle => bundle.name).filter(Boolean);
  const names = allNames.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const count = allNames.length - MAX_LISTED_NAME_COUNT;
  return count > 0
    ? t('backup.export.moreNames', { names, count })
    : names || t('backup.export.clientsOnly');
}

/** The files of a split export, each with its horses, size and status. */
export function SetFiles({ plan, job, savedFileCount }) {
  const { t } = useTranslation();
  return (
    <Section title={t('backup.export.filesSection')}>
      <CardList>
        {plan.files.map(({ bundles, byteSize }, index) => (
          <StepRow
            key={index}
            index={index}
            status={getStepStatus(index, savedFileCount, job.state)}
            title={t('backup.fileOfSet', { fileNumber: index + 1, fileCount: plan.files.length })}
            subtitle={describeBundles(t, bundles)}
            value={formatByteSizeRoundedUp(byteSize)}
          />
        ))}
      </CardList>
    </Section>
  );
}
