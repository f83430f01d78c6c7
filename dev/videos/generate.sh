#!/bin/sh
# Regenerates the test videos. Needs ffmpeg with libvpx; run it from the project root.
# Each frame shows its index as a number, and along the top edge as 12 bits, lowest first.
set -eu

font=node_modules/@expo-google-fonts/ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf

generate_video() {
  name=$1 width=$2 height=$3 frame_rate=$4 duration_s=$5
  filters="drawtext=fontfile=$font:text=%{n}:fontsize=64:fontcolor=white:x=(w-tw)/2:y=(h-th)/2"
  for bit in $(seq 0 11); do
    filters="$filters,drawbox=x=$bit*iw/12:y=0:w=iw/12:h=16:color=white:t=fill"
    filters="$filters:enable='bitand(n,$((1 << bit)))'"
  done
  ffmpeg -y -loglevel error -f lavfi \
    -i "color=0x31404f:size=${width}x$height:rate=$frame_rate:duration=$duration_s" \
    -vf "$filters" -c:v libvpx-vp9 -crf 50 -b:v 0 -g 60 -pix_fmt yuv420p "dev/videos/$name.mp4"
}

generate_video landscape-29.97fps 384 216 30000/1001 30
generate_video portrait-25fps 216 384 25 10
