import type {ShimmerProps} from '~/types/device';

const Shimmer = ({children}: ShimmerProps) => (
  <div className="shimmer" data-testid="shimmer">
    {children}
  </div>
);

export default Shimmer;
