// Package localdb creates and drops databases for development, tests and benchmarks.
// Production code does not import it.
package localdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/platform/database"
)

const (
	defaultURL = "postgres://postgres@localhost:5432/otklik_dev"
	// EmptyTemplate is the template of a database with no tables.
	EmptyTemplate = "template0"
)

// Database names a database, which need not exist.
type Database struct {
	address url.URL
}

// GetDefault returns the database of DATABASE_URL, or otklik_dev on the local server.
func GetDefault() (Database, error) {
	return ParseURL(cmp.Or(os.Getenv("DATABASE_URL"), defaultURL))
}

// ParseURL returns the database that databaseURL names.
func ParseURL(databaseURL string) (Database, error) {
	address, err := url.Parse(databaseURL)
	if err != nil || !strings.HasPrefix(address.Scheme, "postgres") {
		return Database{}, errors.New("setting DATABASE_URL is invalid: expected postgres://USER:PASSWORD@HOST:PORT/DATABASE")
	}
	return Database{*address}, nil
}

// WithName returns another database on the same server.
func (d Database) WithName(name string) Database {
	d.address.Path = "/" + name
	return d
}

// WithRandomName returns another database on the same server, whose name starts with prefix.
func (d Database) WithRandomName(prefix string) Database {
	return d.WithName(prefix + "_" + strings.ToLower(rand.Text()))
}

// WithParameter returns the same database with one more connection parameter.
func (d Database) WithParameter(name, value string) Database {
	query := d.address.Query()
	query.Set(name, value)
	d.address.RawQuery = query.Encode()
	return d
}

// Name returns the database's name.
func (d Database) Name() string {
	return strings.TrimPrefix(d.address.Path, "/")
}

// URL returns the connection URL.
func (d Database) URL() string {
	return d.address.String()
}

// OpenMaintenancePool connects to the server's "postgres" database.
func (d Database) OpenMaintenancePool(ctx context.Context) (*pgxpool.Pool, error) {
	return database.OpenPool(ctx, d.WithName("postgres").URL())
}

// Create copies the database from templateName, unless it exists.
// It has the C locale, in which SQL that relies on case folding fails visibly.
func (d Database) Create(ctx context.Context, templateName string) error {
	pool, err := d.OpenMaintenancePool(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	exists, err := d.Exists(ctx, pool)
	if err != nil || exists {
		return err
	}
	statement := fmt.Sprintf("CREATE DATABASE %s TEMPLATE %s ENCODING 'UTF8' LOCALE 'C'",
		pgx.Identifier{d.Name()}.Sanitize(), pgx.Identifier{templateName}.Sanitize())
	if _, err := pool.Exec(ctx, statement); err != nil {
		return fmt.Errorf("create database %s: %w", d.Name(), err)
	}
	return nil
}

// Exists reports whether the server that db is connected to has the database.
func (d Database) Exists(ctx context.Context, db database.Querier) (bool, error) {
	var exists bool
	err := db.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", d.Name()).Scan(&exists)
	return exists, err
}

// Drop deletes the database and ends its connections, also after ctx is cancelled.
func (d Database) Drop(ctx context.Context) error {
	ctx = context.WithoutCancel(ctx)
	pool, err := d.OpenMaintenancePool(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	if _, err := pool.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{d.Name()}.Sanitize()+" WITH (FORCE)"); err != nil {
		return fmt.Errorf("drop database %s: %w", d.Name(), err)
	}
	return nil
}
