import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {LoadingState} from '@/components/common/LoadingState';
import {Wordmark} from '@/components/common/Wordmark';

export function StartupScreen(): ReactElement {
  return (
    <View style={styles.screen}>
      <View>
        <Wordmark />
        <LoadingState />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
