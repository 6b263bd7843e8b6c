import type {GmTask} from '@vairolar/core/api/tables/gm';
import {useTranslation} from 'react-i18next';
import Section from '~/component/Layout/Section';
import Banner from '~/component/States/Banner';
import TaskRow from '~/screens/Gm/Dashboard/TaskRow';
import FirstRows from '~/screens/Gm/Parts/FirstRows';

type Props = {tasks: GmTask[]};

const Tasks = ({tasks}: Props) => {
  const {t} = useTranslation('gm');
  return tasks.length === 0 ? (
    <Banner tone="good" text={t('tasks.none')} />
  ) : (
    <Section title={t('tasks.title')}>
      <FirstRows count={4}>
        {tasks.map((task, index) => (
          <TaskRow key={index} task={task} />
        ))}
      </FirstRows>
    </Section>
  );
};

export default Tasks;
