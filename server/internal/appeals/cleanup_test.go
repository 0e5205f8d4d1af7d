package appeals_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/accounts"
	"otklik/server/internal/apitest"
	"otklik/server/internal/appeals"
	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/platform/database"
)

const cleanupJob = "delete-expired-appeal-data"

func (f fixture) deleteAccount(t *testing.T) {
	t.Helper()
	require.NoError(t, database.RunInTransaction(t.Context(), f.Pool, func(tx pgx.Tx) error {
		return errors.Join(
			f.service.ArchiveUserAppeals(t.Context(), tx, f.client.User.ID),
			accounts.DeleteUser(t.Context(), tx, f.client.User.ID))
	}))
}

func TestDeleteExpiredData_UnboundUpload_IsDeletedAfter7Days(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.uploadFile(t, uuid.New(), appealstest.NewPDF("scan.pdf"))
	f.Clock.AdvanceTime(7*day - time.Second)
	f.RunJob(t, cleanupJob)
	require.Equal(t, 1, f.countBlobs(t))

	f.Clock.AdvanceTime(time.Second)
	f.RunJob(t, cleanupJob)

	require.Zero(t, f.CountRows(t, "attachments"))
	require.Zero(t, f.countBlobs(t))
}

func TestDeleteExpiredData_BlobWithoutRow_IsDeleted(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appealID, file := uuid.New(), appealstest.NewPDF("scan.pdf")
	f.uploadFile(t, appealID, file)
	// The other user's blob is written before their row is refused.
	apitest.RequireStatus(t, appealstest.UploadFile(t, f.SignInUser(t), appealID, file), http.StatusConflict)
	require.Equal(t, 2, f.countBlobs(t))

	f.Clock.AdvanceTime(day)
	f.RunJob(t, cleanupJob)

	require.Equal(t, 1, f.countBlobs(t))
}

func TestDeleteExpiredData_ClosedAppealOfExistingAccount_IsKept(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.officer.AnswerAppeal(t, f.fileAppeal(t, appealstest.NewPDF("scan.pdf")).ID)
	f.Clock.SetTime(apitest.StartTime.AddDate(10, 0, 0))

	f.RunJob(t, cleanupJob)

	require.Equal(t, 1, f.CountRows(t, "appeals"))
	require.Equal(t, 2, f.countBlobs(t))
}

func TestDeleteExpiredData_ArchivedAppeal_IsDeletedWithFiles5YearsAfterClosing(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.officer.AnswerAppeal(t, f.fileAppeal(t, appealstest.NewPDF("scan.pdf")).ID)
	f.deleteAccount(t)
	f.Clock.SetTime(apitest.StartTime.AddDate(5, 0, -1))
	f.RunJob(t, cleanupJob)
	require.Equal(t, 2, f.countBlobs(t))

	f.Clock.AdvanceTime(day)
	f.RunJob(t, cleanupJob)

	require.Zero(t, f.CountRows(t, "appeals"))
	require.Zero(t, f.countBlobs(t))
	require.Equal(t, 1, f.CountRows(t, "audit_log WHERE action = 'appeal.delete'"))
}

func TestDeleteExpiredData_LinkedAppealStillOpen_KeepsSharedBlob(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	ref := f.createAppealInReview(t, appealstest.NewPDF("scan.pdf"))
	require.NoError(t, f.applyAction(t, f.client, ref.ID, appeals.ActionRedirect))
	f.deleteAccount(t)
	f.Clock.SetTime(apitest.StartTime.AddDate(6, 0, 0))

	f.RunJob(t, cleanupJob)

	require.Zero(t, f.CountRows(t, "appeals WHERE id = $1", ref.ID))
	require.Equal(t, 1, f.countBlobs(t))
}

func TestArchiveUserAppeals_OpenAppeal_StaysInQueueAndCanBeAnswered(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appeal := f.fileAppeal(t)

	f.deleteAccount(t)

	require.True(t, f.listQueue(t, f.officer, appeals.QueueFilter{}).Items[0].IsArchived())
	f.officer.AnswerAppeal(t, appeal.ID)
	require.Zero(t, f.CountRows(t, "notifications"))
}

func TestArchiveUserAppeals_UnboundUpload_IsDeleted(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.uploadFile(t, uuid.New(), appealstest.NewPDF("scan.pdf"))

	f.deleteAccount(t)
	f.RunJob(t, cleanupJob)

	require.Zero(t, f.countBlobs(t))
}

func TestExportUserAppeals_AnsweredAppeal_ReturnsOwnTimelineAndFiles(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	file := appealstest.NewPDF("scan.pdf")
	appeal := f.fileAppeal(t, file)
	replyFile := f.officer.AnswerAppeal(t, appeal.ID)
	appealstest.FileAppeal(t, f.SignInUser(t), f.newRequest())

	exported, err := f.service.ExportUserAppeals(t.Context(), f.client.User.ID)

	require.NoError(t, err)
	require.Len(t, exported, 1)
	require.Equal(t, f.getAppeal(t, appeal.ID), exported[0].Appeal)
	require.Equal(t, f.listEvents(t, appeal.ID), exported[0].Events)
	require.Equal(t, []uuid.UUID{file.ID, replyFile.ID}, []uuid.UUID{exported[0].Files[0].ID, exported[0].Files[1].ID})
}
