import {useEffect, useState} from 'react';
import {watchOffline} from '../services/network';

export default function useOffline() {
  const [offline, setOffline] = useState(false);
  useEffect(() => watchOffline(setOffline), []);
  return offline;
}
