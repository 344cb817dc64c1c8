import {useCallback, useMemo, useState} from 'react';
import {FlatList} from 'react-native';
import BlankSlate from '../../components/common/BlankSlate';
import PillButton from '../../components/common/core/PillButton';
import Row from '../../components/common/core/Row';
import Typography from '../../components/common/core/Typography';
import NowPlayingBar from '../../components/common/NowPlayingBar';
import ScreenFrame from '../../components/common/ScreenFrame';
import AdSlot from '../../components/feature/library/AdSlot';
import LibraryBar from '../../components/feature/library/LibraryBar';
import ProjectActions from '../../components/feature/library/ProjectActions';
import ProjectRow from '../../components/feature/library/ProjectRow';
import SearchField from '../../components/feature/library/SearchField';
import {useImportSong} from '../../hooks/useImportSong';
import {useProjects} from '../../hooks/useProjects';
import {useNowPlayingSource} from '../../hooks/useTransport';
import {ScreenId} from '../../navigator/config/screenIds';
import {filterProjects} from '../../utils/searchText';
import styles from './Library.style';

const NO_MATCH = (
  <Typography color="inkSoft" isCentered style={styles.noMatch}>
    No songs match. Try another title or artist.
  </Typography>
);

const LibraryScreen = ({navigation}) => {
  const projects = useProjects();
  const nowPlaying = useNowPlayingSource();
  const [query, setQuery] = useState('');
  const [actions, setActions] = useState(null);
  const matches = useMemo(
    () => filterProjects(projects, query),
    [projects, query],
  );
  const hasProjects = projects.length > 0;

  const openProject = useCallback(
    projectId => navigation.navigate(ScreenId.PROJECT, {projectId}),
    [navigation],
  );
  const {startImport, isImporting} = useImportSong(projectId => {
    setQuery('');
    // A long copy must not pull the user out of whatever they went on to do.
    if (navigation.isFocused()) {
      openProject(projectId);
    }
  });
  const showActions = useCallback(
    project => setActions({project, step: 'menu'}),
    [],
  );
  const renderRow = useCallback(
    ({item}) => (
      <ProjectRow
        project={item}
        onOpen={openProject}
        onShowActions={showActions}
      />
    ),
    [openProject, showActions],
  );

  return (
    <ScreenFrame
      isScrollable={false}
      topBar={
        <LibraryBar
          onOpenPro={() => navigation.navigate(ScreenId.PRO)}
          onOpenSettings={() => navigation.navigate(ScreenId.SETTINGS)}
        />
      }
      footer={
        <>
          {hasProjects && (
            <PillButton
              title="Import song"
              isBusy={isImporting}
              onPress={startImport}
            />
          )}
          <AdSlot />
        </>
      }
      bottomBar={
        nowPlaying && <NowPlayingBar source={nowPlaying} onOpen={openProject} />
      }>
      {hasProjects ? (
        <>
          <Row style={styles.heading}>
            <Typography role="heading" variant="display" color="inkWarm">
              Your songs
            </Typography>
            <Typography color="inkSoft" isNumeric>
              {projects.length}
            </Typography>
          </Row>
          <SearchField query={query} onChange={setQuery} />
          <FlatList
            aria-label="Songs"
            data={matches}
            renderItem={renderRow}
            ListEmptyComponent={NO_MATCH}
            windowSize={7}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            contentContainerStyle={styles.list}
          />
        </>
      ) : (
        <BlankSlate
          glyph="note"
          title="No songs yet"
          message="Pick an MP3, M4A, WAV or FLAC. It never leaves your phone.">
          <PillButton
            title="Import"
            isBusy={isImporting}
            onPress={startImport}
          />
        </BlankSlate>
      )}
      {actions && (
        <ProjectActions
          {...actions}
          onStepChange={step => setActions({...actions, step})}
        />
      )}
    </ScreenFrame>
  );
};

export default LibraryScreen;
