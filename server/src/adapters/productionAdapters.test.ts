import { createProductionEnvironment } from '../../test/productionEnvironment';
import { createProductionAdapters } from './productionAdapters';

beforeEach(() => {
  Object.assign(process.env, createProductionEnvironment());
});

it('starts with the variables of .env.example', () => {
  expect(createProductionAdapters().config.supportEmail).toBe('support@nearlight.example');
});

it('names a missing variable', () => {
  delete process.env.MAIL_FROM;
  expect(createProductionAdapters).toThrow('MAIL_FROM');
});

it('removes the trailing slash of a URL', () => {
  process.env.PUBLIC_URL = 'https://nearlight.example/';
  expect(createProductionAdapters().config.publicUrl).toBe('https://nearlight.example');
});
