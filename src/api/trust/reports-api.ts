import * as reports from '@vairolar/core/api/trust/reports';
import {call} from '~/api/call';

export const fileReport = (body: reports.NewReport) =>
  call(reports.fileReport, {body}, {quiet: true});
