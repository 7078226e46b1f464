import type { Fakes } from '../createDevServices';

export interface DevMenuSectionProps {
  fakes: Fakes;
  closeMenu: () => void;
}
