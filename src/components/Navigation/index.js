import {useSelector} from 'react-redux';
import Onboarding from '../../screen/Onboarding';
import RootStack from './RootStack';

/** Until the disclaimer is accepted there is no navigator, so nothing can get past it. */
export default function Navigation() {
  const accepted = useSelector((state) => state.settings.disclaimerAccepted);
  return accepted ? <RootStack /> : <Onboarding />;
}
