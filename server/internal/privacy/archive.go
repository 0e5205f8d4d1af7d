package privacy

import (
	"archive/zip"
	"bytes"
	"compress/flate"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"path"

	"otklik/server/internal/appeals"
)

// archiveWriter streams one export. It holds no database connection during a write, so a slow
// client costs only one open file.
type archiveWriter struct {
	zip     *zip.Writer
	appeals *appeals.Service
	data    *accountData
	labels  *exportLabels
}

// writeArchive omits the ZIP's central directory after an error, so that no program opens the part.
func (s *Service) writeArchive(ctx context.Context, output io.Writer, data *accountData) error {
	writer := archiveWriter{zip: zip.NewWriter(output), appeals: s.appeals, data: data, labels: labelsByLanguage[data.Profile.Language]}
	// Nearly all the bytes are in formats that are compressed already. zip.Store is no alternative:
	// readers that stream an archive refuse a stored entry whose size follows its data.
	writer.zip.RegisterCompressor(zip.Deflate, func(entry io.Writer) (io.WriteCloser, error) {
		return flate.NewWriter(entry, flate.NoCompression)
	})
	if err := writer.addOverview(); err != nil {
		return err
	}
	for _, appeal := range data.Appeals {
		if err := writer.addAppeal(ctx, appeal); err != nil {
			return fmt.Errorf("export appeal %s: %w", appeal.Appeal.ID, err)
		}
	}
	return writer.zip.Close()
}

func (w archiveWriter) addOverview() error {
	summary, err := createSummary(w.data, w.labels)
	if err != nil {
		return err
	}
	var encodedData bytes.Buffer
	encoder := json.NewEncoder(&encodedData)
	encoder.SetIndent("", "  ")
	encoder.SetEscapeHTML(false)
	if err := encoder.Encode(w.data); err != nil {
		return fmt.Errorf("encode account data: %w", err)
	}
	if err := w.addFile(w.labels.title+".pdf", bytes.NewReader(summary)); err != nil {
		return err
	}
	return w.addFile("data.json", &encodedData)
}

func (w archiveWriter) addAppeal(ctx context.Context, exported appeals.ExportedAppeal) error {
	appeal := exported.Appeal
	directory := path.Join(w.labels.appeals, appeal.RegistrationNo)
	receiptName, receipt, err := w.appeals.CreateReceipt(ctx, w.data.Profile.ID, appeal.ID, &w.data.Profile.Language)
	if err != nil {
		return err
	}
	if err := w.addFile(path.Join(directory, receiptName), bytes.NewReader(receipt)); err != nil {
		return err
	}
	applicantFileCount := len(appeal.Attachments)
	if err := w.addAttachments(ctx, path.Join(directory, w.labels.files), exported.Files[:applicantFileCount]); err != nil {
		return err
	}
	return w.addAttachments(ctx, path.Join(directory, w.labels.reply), exported.Files[applicantFileCount:])
}

func (w archiveWriter) addAttachments(ctx context.Context, directory string, attachments []appeals.Attachment) error {
	for index, attachment := range attachments {
		_, content, err := w.appeals.OpenAttachment(ctx, w.data.Profile.ID, attachment.AppealID, attachment.ID)
		if err != nil {
			return err
		}
		err = w.addFile(path.Join(directory, buildEntryName(index+1, attachment.GetDownloadName())), content)
		_ = content.Close()
		if err != nil {
			return err
		}
	}
	return nil
}

func (w archiveWriter) addFile(name string, content io.Reader) error {
	entry, err := w.zip.CreateHeader(&zip.FileHeader{Name: name, Method: zip.Deflate, Modified: w.data.ExportedAt})
	if err == nil {
		_, err = io.Copy(entry, content)
	}
	return err
}
