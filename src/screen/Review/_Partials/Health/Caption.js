import Copy from '../../../../components/Common/Copy';

export default function Caption(props) {
  return <Copy variant="caption" tone="muted" {...props} />;
}
