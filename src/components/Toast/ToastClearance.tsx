import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { ToastInsetContext } from './ToastInsetContext';

/** A view at the bottom of a screen. It lifts toasts by its height while the screen is focused. */
export const ToastClearance = (props: ViewProps) => {
  const setInset = useContext(ToastInsetContext);
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      setInset(inset => inset + height);
      return () => setInset(inset => inset - height);
    }, [height, setInset]),
  );

  return (
    <View
      {...props}
      onLayout={event => setHeight(Math.round(event.nativeEvent.layout.height))}
    />
  );
};
