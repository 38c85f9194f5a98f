import { getOpenLinkId } from './recorders';
import { requestDisplay } from './requestDisplay';

function recordRequest(system, command) {
  system.trace.addEvent('commandRequested', {
    linkId: getOpenLinkId(system),
    command,
  });
}

function sendCommand(system, command) {
  recordRequest(system, command);
  system.stores.command.getState().sendCommand(command);
}

function createDisplayCommand(content) {
  return {
    type: 'display',
    payload:
      content === 'blank'
        ? { action: 'blank' }
        : { action: 'show', contentId: content.id, contentName: content.name },
  };
}

function createPresetCommand({ control, ...setting }) {
  switch (control) {
    case 'amber':
      return { type: 'signal', payload: { amber: setting.amber === 'on' } };
    case 'arrow':
      return { type: 'signal', payload: setting };
    case 'display':
      return createDisplayCommand(setting.content);
    default:
      return { type: control, payload: setting };
  }
}

/** What the inspector does in the app, by step type. */
export const USER_STEPS = {
  connect(system, { vehicleIndex }) {
    system.controller = system.controllers[vehicleIndex];
    system.stores.connection.getState().connect(system.controller.deviceId);
  },

  disconnect({ stores }) {
    stores.connection.getState().disconnect();
  },

  moveMast(system, { action }) {
    sendCommand(system, { type: 'mast', payload: { action } });
  },

  setSignals(system, { signals }) {
    sendCommand(system, { type: 'signal', payload: signals });
  },

  setDisplay(system, step) {
    const content = requestDisplay(system, step.content);
    if (content === null) {
      sendCommand(system, createDisplayCommand('blank'));
    } else {
      recordRequest(system, createDisplayCommand(content));
      system.stores.display.getState().sendContent(content);
    }
  },

  saveIncidentStatus(system, { incidentStatus }) {
    recordRequest(system, { type: 'incident', payload: { incidentStatus } });
    system.stores.incident.getState().saveIncidentStatus(incidentStatus);
  },

  startPreset(system, { presetSteps }) {
    const steps = presetSteps.map(step =>
      step.control === 'display'
        ? { ...step, content: requestDisplay(system, step.content) ?? 'blank' }
        : step,
    );
    steps.forEach(step => recordRequest(system, createPresetCommand(step)));
    system.stores.presetRun.getState().startRun('Preset', steps);
  },
};
