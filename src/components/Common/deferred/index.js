import {useEffect, useState} from 'react';

/**
 * A component whose code loads when it is first shown, or on `preload()`.
 * React.lazy would hold its fallback for 300 ms however fast the code came.
 */
export default function deferred(load) {
  let Loaded = null;
  const fetchCode = async () => {
    Loaded = (await load()).default;
  };

  function Deferred(props) {
    const [outcome, setOutcome] = useState(null);
    const waiting = !Loaded;
    useEffect(() => {
      if (waiting) {
        fetchCode().then(
          () => setOutcome({}),
          (error) => setOutcome({error}),
        );
      }
    }, [waiting]);
    if (outcome?.error) {
      throw outcome.error;
    }
    return Loaded && <Loaded {...props} />;
  }

  // A failure is left for the render, which tries again and reports it.
  Deferred.preload = () => fetchCode().catch(() => {});
  return Deferred;
}
