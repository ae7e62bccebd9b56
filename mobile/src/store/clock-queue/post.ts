import type { ClockEvent, SelfClock } from '@shiftlark/domain/schemas/clock-events';
import type { StoredFile } from '@shiftlark/domain/schemas/files';
import { toInstant } from '@shiftlark/domain/time/units';
import { sendAuthenticated } from '../../api/base';
import { i18n } from '../../i18n/i18n';
import type { QueuedClock } from '../../services/clocks/clock-entry';
import { findClockPhotoUri } from '../../services/clocks/photo-storage';
import { isFailure, type Failure } from '../../services/failure';
import { sendRequest, type ApiRequest } from '../../services/http';
import { selectMemberId } from '../session';
import type { AppThunk } from '../store';
import { updateQueuedClock } from './entries';

function createRetryableFailure(): Failure {
  return { code: 'unreachable', message: i18n.t('common.unreachable') };
}

/** The result is partial because a Wi-Fi login page can answer 2xx with any body. */
function sendAsOwner<Data>(
  clock: QueuedClock,
  request: ApiRequest,
): AppThunk<Promise<Partial<Data> | null>> {
  return async (dispatch, getState) => {
    // Another person can sign in between two requests of one sync.
    if (selectMemberId(getState()) !== clock.memberId) throw createRetryableFailure();
    const { data, error } = await sendAuthenticated({ dispatch, getState }, (token) =>
      sendRequest(request, token),
    );
    if (error) throw error;
    return data as Partial<Data> | null;
  };
}

/** Resolves to undefined if the device has no photo for `clock`. The server then decides. */
function uploadPhoto(clock: QueuedClock): AppThunk<Promise<string | undefined>> {
  return async (dispatch) => {
    const uri = clock.hasLocalPhoto && (await findClockPhotoUri(clock.id));
    if (!uri) return undefined;
    const upload = { file: { uri, name: 'selfie.jpg', mime: 'image/jpeg' } };
    const file = await dispatch(sendAsOwner<StoredFile>(clock, { path: '/files', upload }));
    if (!file?.path) throw createRetryableFailure();
    await dispatch(updateQueuedClock(clock, { uploadPath: file.path }));
    return file.path;
  };
}

function postEvent(clock: QueuedClock, photoPath: string | undefined): AppThunk {
  return async (dispatch) => {
    const { id, memberId, type, at, lat, lng, accuracyM } = clock;
    const sentAt = toInstant(Date.now());
    const body: SelfClock = {
      id,
      memberId,
      type,
      at,
      lat,
      lng,
      accuracyM,
      photoPath,
      sentAt,
      source: 'self',
    };
    const event = await dispatch(
      sendAsOwner<ClockEvent>(clock, { method: 'POST', path: '/clock-events', body }),
    );
    if (event?.id !== id) throw createRetryableFailure();
  };
}

/** Resolves once the server has stored `clock` with its photo. Repeating it is safe. */
export function postClock(clock: QueuedClock): AppThunk {
  return async (dispatch) => {
    if (clock.uploadPath) {
      try {
        return await dispatch(postEvent(clock, clock.uploadPath));
      } catch (error) {
        // The server sweeps an upload that stays unattached for a week.
        if (!isFailure(error) || error.code !== 'upload_not_found') throw error;
      }
    }
    await dispatch(postEvent(clock, await dispatch(uploadPhoto(clock))));
  };
}
