import { useEffect, useState } from 'react';
import type { BehaviorSubject } from 'rxjs';

export function useSubjectValue<Value>(subject: BehaviorSubject<Value>): Value {
  const [value, setValue] = useState(subject.value);
  useEffect(() => {
    const subscription = subject.subscribe(setValue);
    return () => subscription.unsubscribe();
  }, [subject]);
  return value;
}
