import { base } from '../en/base';
import { circle } from '../en/circle';
import { files } from '../en/files';
import { measure } from '../en/measure';
import { records } from '../en/records';
import { tools } from '../en/tools';

export default { ...base, ...circle, ...measure, ...files, ...records, ...tools };
