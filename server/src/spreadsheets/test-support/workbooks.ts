export * from '../../testing/workbooks';
