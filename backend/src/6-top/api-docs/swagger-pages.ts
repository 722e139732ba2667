import { Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { ExpressAdapter } from '@nestjs/platform-express';
import { SwaggerModule } from '@nestjs/swagger';
import express, { type RequestHandler } from 'express';
import { describeApi } from './description.js';

@Module({})
class ApiDocsModule {}

/** Swagger cannot be added to an application that has started, so it gets an empty one of its own. */
export async function swaggerPages(path: string): Promise<RequestHandler> {
  const pages = express().disable('x-powered-by');
  const app = await NestFactory.create(ApiDocsModule, new ExpressAdapter(pages), {
    abortOnError: false,
  });
  SwaggerModule.setup(path, app, describeApi());
  return pages;
}
