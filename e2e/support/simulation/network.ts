import axios, { AxiosError } from 'axios';

const sendHttpRequest = axios.getAdapter('http');

/**
 * Holds each request and each response until `deliverPacket` picks it, so that `random` alone
 * decides their order and their faults. `onServerResponse` sees every answer, lost ones too.
 */
export function createNetwork({ random, onServerResponse }) {
  const packets = [];
  const faultCounts = { dropped: 0, lost: 0, delayed: 0 };
  let faultRate = 0;

  function hasFault(config, type) {
    const isFaulty = random.drawFraction() < faultRate;
    if (isFaulty && config.method !== 'get') {
      faultCounts[type] += 1;
    }
    return isFaulty;
  }

  async function callServer(config) {
    const response = await sendHttpRequest({ ...config, validateStatus: null });
    onServerResponse(config, response);
    return response;
  }

  function sendRequest(config) {
    return new Promise((resolve, reject) => {
      function deliverResponse(response) {
        if (hasFault(config, 'lost')) {
          reject(new AxiosError('The response was lost.'));
        } else if (response.status >= 400) {
          reject(new AxiosError('The server refused.', undefined, config, undefined, response));
        } else {
          resolve(response);
        }
      }

      packets.push(async function deliverRequest() {
        if (hasFault(config, 'dropped')) {
          reject(new AxiosError('The request was dropped.'));
        } else if (hasFault(config, 'delayed')) {
          // It still reaches the server, possibly after its own retry and later changes.
          reject(new AxiosError('The request timed out.'));
          packets.push(() => callServer(config));
        } else {
          const response = await callServer(config);
          packets.push(() => deliverResponse(response));
        }
      });
    });
  }

  return {
    faultCounts,
    sendRequest,
    /** The share of calls that each type of fault hits. */
    setFaultRate: rate => void (faultRate = rate),
    hasPackets: () => packets.length > 0,
    async deliverPacket() {
      const [deliver] = packets.splice(random.drawInteger(packets.length), 1);
      await deliver?.();
    },
  };
}
