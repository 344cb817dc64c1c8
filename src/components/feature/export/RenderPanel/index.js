import {formatPercent} from '../../../../utils/numberText';
import Meter from '../../../common/core/Meter';
import PillButton from '../../../common/core/PillButton';
import Typography from '../../../common/core/Typography';
import SheetFrame from '../../../common/SheetFrame';

const RenderPanel = ({job}) => (
  <SheetFrame
    title="Exporting"
    isOpen={job.isRendering}
    isLocked
    onClose={job.cancel}>
    <Typography variant="hero" color="peach" isCentered isNumeric>
      {formatPercent(job.progress)}
    </Typography>
    <Meter label="Export progress" fraction={job.progress} height={8} />
    <PillButton kind="secondary" title="Cancel" onPress={job.cancel} />
  </SheetFrame>
);

export default RenderPanel;
