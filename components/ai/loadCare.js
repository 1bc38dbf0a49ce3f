import * as care from '../../logic/ask/care';

export default async function loadCare() {
  return care;
}
