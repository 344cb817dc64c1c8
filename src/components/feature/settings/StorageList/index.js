import {useState} from 'react';
import {View} from 'react-native';
import {useStorageUsage} from '../../../../hooks/useStorageUsage';
import {formatBytes} from '../../../../utils/byteText';
import PillButton from '../../../common/core/PillButton';
import RoundButton from '../../../common/core/RoundButton';
import Row from '../../../common/core/Row';
import Spinner from '../../../common/core/Spinner';
import Typography from '../../../common/core/Typography';
import CoverTile from '../../../common/CoverTile';
import DeleteProjectPrompt from '../../../common/DeleteProjectPrompt';
import OptionGroup from '../../../common/OptionGroup';
import RetryNotice from '../../../common/RetryNotice';
import styles from './style';

const PAGE_SIZE = 10;

const StorageRow = ({leading, title, detail, action}) => (
  <Row style={styles.row}>
    {leading}
    <View style={styles.texts}>
      <Typography variant="rowTitle" numberOfLines={1}>
        {title}
      </Typography>
      <Typography variant="meta" color="inkQuiet">
        {detail}
      </Typography>
    </View>
    {action}
  </Row>
);

const StorageList = () => {
  const {rows, totalBytes, cacheBytes, isError, retry, clearCache} =
    useStorageUsage();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [projectToDelete, setProjectToDelete] = useState(null);
  if (isError) {
    return <RetryNotice message="Couldn't measure storage." onRetry={retry} />;
  }
  if (totalBytes === undefined) {
    return <Spinner label="Measuring storage" style={styles.row} />;
  }

  return (
    <>
      <OptionGroup>
        <Row style={styles.row}>
          <Typography variant="display" color="inkWarm">
            {formatBytes(totalBytes)}
          </Typography>
          <Typography variant="meta" color="inkQuiet">
            used by Unsung
          </Typography>
        </Row>
        {rows.slice(0, visibleCount).map(({project, sizeBytes}) => (
          <StorageRow
            key={project.id}
            leading={<CoverTile project={project} size={40} />}
            title={project.title}
            detail={formatBytes(sizeBytes)}
            action={
              <RoundButton
                glyph="bin"
                color="alarm"
                label={`Delete ${project.title}`}
                onPress={() => setProjectToDelete(project)}
              />
            }
          />
        ))}
        {rows.length > visibleCount && (
          <PillButton
            kind="link"
            title="Show more songs"
            onPress={() => setVisibleCount(visibleCount * 3)}
          />
        )}
        {cacheBytes > 0 && (
          <StorageRow
            title="Cache"
            detail={`${formatBytes(cacheBytes)} of preset and key previews`}
            action={
              <PillButton
                kind="link"
                title="Clear"
                label="Clear cache"
                onPress={clearCache}
              />
            }
          />
        )}
      </OptionGroup>
      {projectToDelete && (
        <DeleteProjectPrompt
          project={projectToDelete}
          onClose={() => setProjectToDelete(null)}
        />
      )}
    </>
  );
};

export default StorageList;
