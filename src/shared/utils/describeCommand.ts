import { API_REASON_CODES } from '@wegbaken/contracts/api';
import type { TFunction } from 'i18next';
import { REASON_CODES } from '../services/controller/reasonCodes';
import type { Command, CommandOutcome } from '../types/command';
import type { Confirmation } from '../types/services';
import type { MastMove, Signals } from '../types/status';

const KNOWN_REASON_CODES = [...REASON_CODES, ...API_REASON_CODES];

/** A code from newer firmware or a newer backend is shown as it is. */
export function describeReason(t: TFunction, reasonCode: string): string {
  const knownCode = KNOWN_REASON_CODES.find(code => code === reasonCode);
  return knownCode === undefined
    ? t('reasons.unknown', { reasonCode })
    : t(`reasons.${knownCode}`);
}

export function describeFailure(
  t: TFunction,
  outcome: Exclude<CommandOutcome, { result: 'ok' }>,
): string {
  return outcome.result === 'timeout'
    ? t('commands.timeout')
    : describeReason(t, outcome.reasonCode);
}

/** Only "all off" changes both fields in one command. */
function describeSignalChange(
  t: TFunction,
  { amber, arrow }: Partial<Signals>,
): string {
  if (arrow === undefined) {
    return t(amber ? 'commands.amber.on' : 'commands.amber.off');
  }
  return amber === undefined
    ? t(`commands.arrow.${arrow}`)
    : t('commands.allSignalsOff');
}

export function describeCommand(
  t: TFunction,
  { type, payload }: Command,
): string {
  switch (type) {
    case 'mast':
      return t(`commands.mast.${payload.action}`);
    case 'display':
      return payload.action === 'blank'
        ? t('commands.blankDisplay')
        : t('commands.showContent', { name: payload.contentName });
    case 'signal':
      return describeSignalChange(t, payload);
    case 'incident':
      return t('commands.incident', {
        status: t(`incident.statuses.${payload.incidentStatus}`),
      });
    case 'plate':
      return t('commands.plate', { plate: payload.linkedPlate });
  }
}

export function createMastConfirmation(
  t: TFunction,
  action: MastMove,
): Confirmation {
  return {
    title: t(`mast.${action}.question`),
    message: t(`mast.${action}.caution`),
    confirmLabel: t(`mast.${action}.label`),
  };
}
