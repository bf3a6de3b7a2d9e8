import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { MAX_FILE_BYTES } from '../../domain/files';
import { launch, press, type } from '../../test/app';
import { aServiceRecord } from '../../test/builders';
import { openPage, startGarage } from './garageScene';

const invoice = { name: 'invoice.pdf', mime: 'application/pdf', bytes: new Uint8Array([1, 2, 3]) };

let garage;
beforeEach(async () => {
  garage = await startGarage();
});

describe('an item that has reached its interval', () => {
  beforeEach(async () => {
    await garage.add(
      'serviceRecord',
      aServiceRecord({ engineId: garage.engine.id, dueEveryHours: 0.5 }),
    );
    await garage.addSession();
  });

  async function openService() {
    await garage.openAs('mechanic');
    await openPage(/X30/, 'Service');
  }

  it('is logged again from Home in one step', async () => {
    await launch(await garage.phoneOf('mechanic'));

    await press('Done: Piston, X30');

    expect(await screen.findByText('Next: Piston on X30, 30 min left.')).toBeOnTheScreen();
  });

  it('is due again when "Done" is undone', async () => {
    await openService();
    await press('Done: Piston, X30');
    await screen.findByText('30 min left');

    await press('Undo');

    expect(await screen.findByText('Interval reached')).toBeOnTheScreen();
  });

  it('keeps its interval when it is typed again in another letter case', async () => {
    await openService();

    await press('Log service');
    await type('Item', 'PISTON');
    await press('Save record');

    await screen.findByText('30 min left');
    expect(screen.getAllByRole('button', { name: /^Done: / })).toHaveLength(1);
  });

  it('stops counting a run once its record is dated after it', async () => {
    await openService();
    await press('Interval reached');
    await press('Edit record');

    await press(/^Date: /);
    const picker = await waitFor(() => screen.UNSAFE_getByType(DateTimePicker));
    fireEvent(picker, 'valueChange', {}, new Date('2026-06-17T12:00:00Z'));
    await press('Use this date');
    await press('Save record');
    await screen.findByText('Service record');
    await press('Back');

    expect(await screen.findByText('30 min left')).toBeOnTheScreen();
  });

  it('goes when its only record is deleted', async () => {
    await openService();
    await press('Interval reached');

    await press('Delete record');
    await screen.findByText('Delete this record?');
    await press('Delete record');

    expect(await screen.findByText('No service logged yet')).toBeOnTheScreen();
  });
});

describe('the service form’s file', () => {
  async function logChainWith(file) {
    const phone = await garage.openAs('mechanic');
    await openPage(/Kart 1/, 'Service');
    await press('Log service');
    await type('Item', 'Chain');
    phone.filesToPick = [file];
    await press('Add a document');
  }

  it('is attached to the saved record', async () => {
    await logChainWith(invoice);
    await screen.findByText('invoice.pdf');

    await press('Save record');

    expect(await screen.findByRole('button', { name: /1 file$/ })).toBeOnTheScreen();
  });

  it('is refused when it is over 25 MB, and what was typed stays', async () => {
    await logChainWith({ ...invoice, size: MAX_FILE_BYTES + 1 });

    expect(await screen.findByRole('alert')).toHaveTextContent(/invoice.pdf wasn’t added.*25 MB/);
    expect(screen.getByLabelText('Item')).toHaveDisplayValue('Chain');
  });
});

describe('a kart’s file that is added offline', () => {
  let phone;
  beforeEach(async () => {
    phone = await garage.openAs('mechanic');
    await openPage(/Kart 1/, 'Files');
    phone.setOnline(false);
    phone.filesToPick = [invoice];
    await press('Add a document');
  });

  it('is pending until the phone is online again', async () => {
    await screen.findByText('Pending');

    phone.setOnline(true);

    await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
    expect(await garage.onServer('fileAsset')).toMatchObject([{ ownerId: garage.kart.id }]);
  });

  it('can be shared at once', async () => {
    await press(/invoice.pdf/);

    await press('Open or share');

    await waitFor(() => expect(phone.sharedFiles).toEqual([invoice]));
  });

  it('can be deleted', async () => {
    await press(/invoice.pdf/);

    await press('Delete');
    await press('Delete file');

    expect(await screen.findByText('No files yet')).toBeOnTheScreen();
  });
});

describe('an engine’s files', () => {
  let phone;
  beforeEach(async () => {
    phone = await garage.openAs('mechanic');
    await openPage(/X30/, 'Files');
  });

  it('show how far an upload has got', async () => {
    let carryOn;
    const { upload } = phone.services.files;
    phone.services.files.upload = async (path, request) => {
      request.onProgress(1, 2);
      await new Promise((resolve) => (carryOn = resolve));
      return upload(path, request);
    };
    phone.filesToPick = [invoice];

    await press('Add a document');

    expect(await screen.findByLabelText('Uploading invoice.pdf')).toHaveAccessibilityValue({
      now: 50,
    });
    carryOn();
    await waitFor(() => expect(screen.queryByLabelText(/^Uploading/)).not.toBeOnTheScreen());
  });

  it('show a photo without leaving the app', async () => {
    phone.filesToPick = [{ ...invoice, name: 'piston.jpg', mime: 'image/jpeg' }];
    await press('Add a photo');

    await press('piston.jpg');

    const photo = await waitFor(() => screen.UNSAFE_getByType(Image));
    expect(phone.stored.files.get(photo.props.source.uri.replace('file:///', ''))).toEqual(
      invoice.bytes,
    );
  });

  it('open in another app on a phone that has viewers', async () => {
    const viewFile = jest.fn();
    phone.services.sharing.viewFile = viewFile;
    phone.filesToPick = [invoice];
    await press('Add a document');

    await press('invoice.pdf');
    await press('Open');

    await waitFor(() => expect(viewFile).toHaveBeenCalledWith(invoice));
  });
});
