import RoundButton from '../core/RoundButton';

const PlayButton = ({transport, name, ...buttonProps}) => (
  <RoundButton
    glyph={transport.isPlaying ? 'pause' : 'play'}
    label={`${transport.isPlaying ? 'Pause' : 'Play'} ${name}`}
    color="inkDark"
    fill="peach"
    glyphSize={20}
    isBusy={transport.isWaiting}
    onPress={() => (transport.isPlaying ? transport.pause() : transport.play())}
    {...buttonProps}
  />
);

export default PlayButton;
