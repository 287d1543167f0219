import BackButton from './BackButton';
import Screen from './Screen';
import StepHeader from './StepHeader';

/** The frame of a review, a lesson, a game or an import. Without `onBack`, its button closes it. */
const StepScreen = ({ step, steps, onBack, ...props }) => (
  <Screen
    column="list"
    step={step}
    header={
      <StepHeader
        leading={
          onBack ? <BackButton onPress={onBack} /> : <BackButton closes />
        }
        step={step}
        steps={steps}
      />
    }
    {...props}
  />
);

export default StepScreen;
